// These services only affect the operating system's own interface, which is absent off a device.

export const fakeAppearance = { setThemePreference: () => undefined };

export const fakeScreenReader = { focusElement: () => undefined };
