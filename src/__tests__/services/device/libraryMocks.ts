/** A library's result has many fields that an adapter never reads, so `result` is untyped. */
export function mockResolvedResult(
  libraryFunction: unknown,
  result: object
): void {
  (libraryFunction as jest.Mock).mockResolvedValue(result);
}
