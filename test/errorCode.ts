/** Matches a DomainError by its code: `expect(write).toThrow(matchErrorCode('TABLE_IN_USE'))`. */
export function matchErrorCode(code) {
  return expect.objectContaining({ name: 'DomainError', code });
}
