import type * as z from 'zod';
import type { GENERAL_REFUSALS } from './refusals';
import type { ENDPOINTS } from './table';

type Table = typeof ENDPOINTS;
type ValueOf<Holder> = Holder[keyof Holder];

export type EndpointKey = keyof Table;
export type IsPublic<Key extends EndpointKey> = Table[Key] extends { public: true } ? true : false;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;
export type ParamsOf<Key extends EndpointKey> = Record<ParamNames<Key>, string>;

type SchemaOf<Key extends EndpointKey, Part extends string> =
  Table[Key] extends Record<Part, infer Schema> ? Schema : undefined;

/** A query or body as its handler gets it. */
export type Received<Key extends EndpointKey, Part extends 'query' | 'body'> =
  SchemaOf<Key, Part> extends z.ZodType ? z.output<SchemaOf<Key, Part>> : undefined;

// A field that is coerced accepts anything, so its sender is held to what it becomes.
type Uncoerced<Input, Output> = {
  [Field in keyof Input]: unknown extends Input[Field] ? Output[Field & keyof Output] : Input[Field];
};

/** A query or body as its caller writes it. */
export type Sent<Key extends EndpointKey, Part extends 'query' | 'body'> =
  SchemaOf<Key, Part> extends z.ZodType
    ? Uncoerced<z.input<SchemaOf<Key, Part>>, z.output<SchemaOf<Key, Part>>>
    : [Part, Table[Key]] extends ['body', { upload: string }]
      ? FormData
      : undefined;

type Replies<Key extends EndpointKey> = Table[Key]['replies'];
type BodyOf<Described, File> = Described extends z.ZodType
  ? z.output<Described>
  : Described extends string
    ? File
    : void;

/** The body of a success; or `{ status, body }`, where an endpoint can succeed in several ways. */
export type Reply<Key extends EndpointKey, File = string> = Key extends EndpointKey
  ? ValueOf<{
      [Status in keyof Replies<Key>]: keyof Replies<Key> extends Status
        ? BodyOf<Replies<Key>[Status], File>
        : { status: Status; body: BodyOf<Replies<Key>[Status], File> };
    }>
  : never;

type Listed<Group> = Group extends object
  ? ValueOf<{
      [Code in keyof Group]: Group[Code] extends { status: infer Status; details: infer Details }
        ? { code: Code; status: Status; details: z.output<Details> }
        : { code: Code; status: Group[Code]; details: object };
    }>
  : never;
type AnyRefusal = Listed<
  ValueOf<typeof GENERAL_REFUSALS> | Extract<ValueOf<Table>, { refusals: object }>['refusals']
>;

export type ErrorCode = AnyRefusal['code'];
export type RefusalOf<Code extends ErrorCode> = Extract<AnyRefusal, { code: Code }>;
export type CodeWithStatus<Status extends number> = Extract<AnyRefusal, { status: Status }>['code'];
