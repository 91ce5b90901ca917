import { chooseLevel } from "./tile-coverage";

test.each([
  ["the target level when it is stored", [1, 1, 1, 1], false, 17],
  ["the next level when that fills a gap", [0.8, 1, 1, 1], false, 16],
  ["a level with a gap when only a much coarser one fills it", [0.8, 0.8, 0.8, 1], false, 17],
  ["a level with a gap while the gap downloads", [0.8, 1, 1, 1], true, 17],
  ["a stored coarser level while the target downloads", [0, 0, 1, 1], true, 15],
  ["the best covered level when none covers half", [0.1, 0.3, 0, 0], false, 16],
  ["the target level when nothing is stored", [0, 0, 0, 0], false, 17],
])("draws %s", (_description, storedFractions, isLoading, expectedLevel) => {
  const levels = storedFractions.map((storedFraction, index) => ({ level: 17 - index, storedFraction }));

  expect(chooseLevel(levels, isLoading).level).toBe(expectedLevel);
});
