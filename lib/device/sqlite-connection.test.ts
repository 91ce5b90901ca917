const mockOpenDatabase = jest.fn();

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: mockOpenDatabase }));

function openConnection() {
  return jest.requireActual("./sqlite-connection").openExpoSqliteConnection();
}

beforeEach(() => {
  jest.resetModules();
  mockOpenDatabase.mockReset().mockResolvedValue({});
});

test("opens the database file once for all connections", async () => {
  await Promise.all([openConnection(), openConnection()]);

  expect(mockOpenDatabase).toHaveBeenCalledTimes(1);
});

test("opens the database file again after a failure", async () => {
  mockOpenDatabase.mockRejectedValueOnce(new Error("disk is full"));
  await expect(openConnection()).rejects.toThrow("disk is full");

  await expect(openConnection()).resolves.toHaveProperty("executeStatement");
});

test("finalizes a statement that fails", async () => {
  const statement = {
    executeForRawResultAsync: () => Promise.reject(new Error("disk is full")),
    finalizeAsync: jest.fn(),
  };
  mockOpenDatabase.mockResolvedValue({ prepareAsync: async () => statement });
  const connection = await openConnection();

  await expect(connection.executeStatement("delete from settings", [])).rejects.toThrow("disk is full");

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
