export const TEXT_STYLES = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '900' },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '900' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tab: { fontSize: 11, lineHeight: 16, fontWeight: '700' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};
