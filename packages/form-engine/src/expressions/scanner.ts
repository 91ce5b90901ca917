const WHITESPACE_PATTERN = /\s*/y;

export class ExpressionSyntaxError extends Error {
  readonly code: "syntax_error" | "limit_exceeded";
  readonly position: number;

  constructor(code: ExpressionSyntaxError["code"], message: string, position: number) {
    super(message);
    this.code = code;
    this.position = position;
  }
}

/** A cursor over an expression's source. `position` always rests on the next token. */
export class Scanner {
  position = 0;
  private readonly source: string;

  constructor(source: string) {
    this.source = source;
    this.advanceBy(0);
  }

  isAtEnd(): boolean {
    return this.position >= this.source.length;
  }

  advanceBy(length: number): void {
    WHITESPACE_PATTERN.lastIndex = this.position + length;
    WHITESPACE_PATTERN.test(this.source);
    this.position = WHITESPACE_PATTERN.lastIndex;
  }

  peekToken(stickyPattern: RegExp): string | undefined {
    stickyPattern.lastIndex = this.position;
    return stickyPattern.exec(this.source)?.[0];
  }

  readToken(stickyPattern: RegExp): string | undefined {
    const token = this.peekToken(stickyPattern);
    if (token !== undefined) this.advanceBy(token.length);
    return token;
  }

  skipSymbol(symbol: string): boolean {
    const isPresent = this.source.startsWith(symbol, this.position);
    if (isPresent) this.advanceBy(symbol.length);
    return isPresent;
  }

  expectSymbol(symbol: string): void {
    if (!this.skipSymbol(symbol)) throw this.createError(`"${symbol}"`);
  }

  createError(expected: string): ExpressionSyntaxError {
    const excerpt = this.source.slice(this.position, this.position + 12);
    const actual = this.isAtEnd() ? "the end of the expression" : JSON.stringify(excerpt);
    return new ExpressionSyntaxError(
      "syntax_error",
      `expected ${expected} but found ${actual}`,
      this.position,
    );
  }
}
