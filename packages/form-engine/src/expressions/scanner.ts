type Punctuation = "(" | ")" | ",";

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
  /** The character at `position`, or "" at the end. */
  character = "";
  private readonly source: string;

  constructor(source: string) {
    this.source = source;
    this.advanceBy(0);
  }

  isAtEnd(): boolean {
    return this.character === "";
  }

  advanceBy(length: number): void {
    const { source } = this;
    let position = this.position + length;
    while (source[position]?.trim() === "") position += 1;
    this.position = position;
    this.character = source.charAt(position);
  }

  peekToken(stickyPattern: RegExp): string | undefined {
    const { source, position } = this;
    stickyPattern.lastIndex = position;
    return stickyPattern.test(source) ? source.slice(position, stickyPattern.lastIndex) : undefined;
  }

  readToken(stickyPattern: RegExp): string | undefined {
    const token = this.peekToken(stickyPattern);
    if (token !== undefined) this.advanceBy(token.length);
    return token;
  }

  skipSymbol(symbol: Punctuation): boolean {
    const isPresent = this.character === symbol;
    if (isPresent) this.advanceBy(1);
    return isPresent;
  }

  expectSymbol(symbol: Punctuation): void {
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
