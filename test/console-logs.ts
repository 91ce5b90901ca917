/** For a test that provokes a failure that the app logs. */
export function silenceLogs() {
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(console, "info").mockImplementation();
}

afterEach(() => {
  for (const method of [console.warn, console.info]) if (jest.isMockFunction(method)) method.mockRestore();
});
