import type { AnswerValue } from "../answers/schema.ts";
import type { ValidationError, ValidationErrorCode } from "../answers/validation-error.ts";
import type { QuestionLocation } from "../survey/compiled-survey.ts";

export interface FormContext {
  /** ISO 8601 with offset. `today()` and `now()` read it in that offset. */
  now: string;
  username?: string;
  deviceId?: string;
}

export interface QuestionState {
  /** As entered, valid or not. Always undefined for a note, group or repeat: see `listRepeatRowIds`. */
  readonly value: AnswerValue | undefined;
  readonly isRelevant: boolean;
  readonly error: ValidationError | undefined;
}

/**
 * An empty object that is replaced whenever a derived list becomes stale. Selectors cache the list in
 * a WeakMap under it, which keeps large lists out of the state and needs no eviction.
 */
export type CacheKey = Readonly<Record<string, never>>;

/** One question in one scope. */
export interface QuestionInstance {
  readonly questionState: QuestionState;
  /** The parsed value that expressions read and a submission holds. Undefined when hidden or malformed. */
  readonly answer?: AnswerValue;
  /** Why the input is malformed. Takes precedence over `required` and `constraint`. */
  readonly inputErrorCode?: ValidationErrorCode;
  /** Serialized values whose change runs the calculation again. */
  readonly calculationInputs?: readonly string[];
  readonly choicesCacheKey?: CacheKey;
  /** A repeat's rows, including those hidden by `relevant` or `repeatCount`. */
  readonly rowIds?: readonly string[];
  /** Always a prefix of `rowIds`. */
  readonly visibleRowIds?: readonly string[];
}

export interface RowLocation {
  readonly repeatName: string;
  readonly parentScopeId: string;
  readonly index: number;
}

/** The top level of a response, or one repeat row. */
export interface Scope {
  /** `ROOT_SCOPE_ID` or the row's UUID. */
  readonly id: string;
  readonly row?: RowLocation;
  /** In form order. An array, because copying one costs far less than copying an object of equal size. */
  readonly instances: readonly QuestionInstance[];
  readonly relevanceCacheKey: CacheKey;
}

/** Plain immutable data with structural sharing. Read it only through the engine's functions. */
export interface FormState {
  readonly context: FormContext;
  readonly utcOffsetMinutes: number;
  /** Keyed by question name and shared with the compiled survey, so that selectors need only the state. */
  readonly questionLocations: Readonly<Record<string, QuestionLocation>>;
  readonly scopes: Readonly<Record<string, Scope>>;
  readonly instanceCount: number;
}
