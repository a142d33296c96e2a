export interface ParseFailure<ErrorCode extends string> {
  isValid: false;
  errorCode: ErrorCode;
}

export type ParseResult<Value, ErrorCode extends string> =
  ({ isValid: true } & Value) | ParseFailure<ErrorCode>;

export type Sign = 1 | -1;

export type DecimalSeparator = '.' | ',';

/** Typed text, separated from its sign or hemisphere letter. */
export interface SignedText {
  /** Null when the text has neither a sign nor a hemisphere letter. */
  sign: Sign | null;
  unsignedText: string;
}
