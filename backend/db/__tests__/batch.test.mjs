import { expect, test, vi } from "vitest";
import { createBatcher } from "../batch.mjs";

const doubleAll = async (numbers) => numbers.map((number) => number * 2);

test("concurrent calls share one batch and each gets its own result", async () => {
  const executeBatch = vi.fn(doubleAll);
  const doubleNumber = createBatcher(executeBatch);
  expect(await Promise.all([1, 2, 1].map(doubleNumber))).toEqual([2, 4, 2]);
  expect(executeBatch).toHaveBeenCalledExactlyOnceWith([1, 2, 1]);
});

test("a failed batch does not affect the next", async () => {
  const doubleNumber = createBatcher(vi.fn(doubleAll).mockRejectedValueOnce(new Error("connection lost")));
  await expect(doubleNumber(1)).rejects.toThrow("connection lost");
  expect(await doubleNumber(1)).toBe(2);
});

test("a stalled batch does not block the next", async () => {
  const executeBatch = vi.fn(doubleAll).mockReturnValueOnce(new Promise(() => {}));
  const doubleNumber = createBatcher(executeBatch);
  doubleNumber(1);
  await vi.waitFor(() => expect(executeBatch).toHaveBeenCalled());
  expect(await doubleNumber(2)).toBe(4);
});
