export type ParseErrorReason =
  | 'notANumber'
  | 'negative'
  | 'exponent'
  | 'detectionLimit'
  | 'multipleSeparators'
  | 'ambiguousGrouping'
  | 'notInteger';

export type ParseResult =
  | { status: 'valid'; value: number }
  | { status: 'blank' }
  | { status: 'invalid'; reason: ParseErrorReason };
