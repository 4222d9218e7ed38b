import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

// The platform gives these their role, and makes them accessible by default.
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];
// Other native views ignore `aria-label`, although Testing Library's queries accept it.
const ARIA_LABEL_TYPES = ['View', 'Text', 'TextInput'];
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

function isNativeControl({ type }) {
  return NATIVE_CONTROL_TYPES.includes(type);
}

function isControl(element) {
  const { type, props } = element;
  // Every touchable sets `onClick` on its view, and is not `focusable` without a press handler.
  const isPressableView = type === 'View' && props.onClick && props.focusable;
  const isPressableText = type === 'Text' && props.onPress;
  return Boolean(isNativeControl(element) || isPressableView || isPressableText);
}

function isAccessible(element) {
  return element.props.accessible ?? (element.type === 'Text' || isNativeControl(element));
}

function hasControlRole(element) {
  const { role, accessibilityRole } = element.props;
  return isNativeControl(element) || CONTROL_ROLES.includes(role ?? accessibilityRole);
}

function hasAccessibleAncestor({ parent }) {
  if (parent === null) {
    return false;
  }
  const isHostElement = typeof parent.type === 'string';
  return (isHostElement && isAccessible(parent)) || hasAccessibleAncestor(parent);
}

/** Returns the explicit label of `node`, or else the labels and text of its descendants. */
function computeLabel(node) {
  if (typeof node === 'string') {
    return node;
  }
  if (typeof node.type !== 'string') {
    return joinChildLabels(node);
  }
  if (isHiddenFromAccessibility(node)) {
    return '';
  }
  const ariaLabel = ARIA_LABEL_TYPES.includes(node.type) ? node.props['aria-label'] : undefined;
  return ariaLabel ?? node.props.accessibilityLabel ?? joinChildLabels(node);
}

function joinChildLabels({ children }) {
  return children.map(computeLabel).join(' ').trim();
}

function listControlViolations(control) {
  const label = computeLabel(control);
  const violations = [
    !isAccessible(control) && 'is not accessible',
    !hasControlRole(control) && 'has no control role',
    label === '' && 'has no label',
    hasAccessibleAncestor(control) && 'is nested in an accessible element',
  ];
  return violations.filter(Boolean).map((violation) => `${control.type} "${label}" ${violation}`);
}

/** Returns a message for each defect of a control that is exposed to screen readers. */
export function listAccessibilityViolations() {
  const controls = screen.UNSAFE_root.findAll(isControl).filter(
    (control) => !isHiddenFromAccessibility(control),
  );
  return controls.length === 0
    ? ['The screen has no control']
    : controls.flatMap(listControlViolations);
}
