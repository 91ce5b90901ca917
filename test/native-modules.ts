// A library reads its native module while it loads, so load it with `jest.requireActual` after these calls.
const modulesCore = jest.requireMock("expo-modules-core");

/** Makes `requireNativeModule(moduleName)` return `nativeModule` instead of jest-expo's mock. */
export function replaceNativeModule(moduleName: string, nativeModule: object): void {
  const { requireNativeModule } = modulesCore;
  modulesCore.requireNativeModule = (name: string) =>
    name === moduleName ? nativeModule : requireNativeModule(name);
}

/** Overwrites only `members` of jest-expo's mock, which it finds from the stack of the library's own call. */
export function extendNativeModule(moduleName: string, members: object): void {
  const { requireNativeModule } = modulesCore;
  modulesCore.requireNativeModule = (name: string) =>
    name === moduleName ? Object.assign(requireNativeModule(name), members) : requireNativeModule(name);
}
