/** JSON that is already text, such as the database wrote, and is sent as it is. */
export class WrittenJson<Value> {
  constructor(readonly text: string) {}

  parse(): Value {
    return JSON.parse(this.text) as Value;
  }
}

export function jsonOf(value: unknown): string {
  return value instanceof WrittenJson ? value.text : JSON.stringify(value);
}

/** An object, any of whose fields may be written already. */
export function writtenObject<Value>(fields: {
  [Name in keyof Value]: Value[Name] | WrittenJson<Value[Name]>;
}): WrittenJson<Value> {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  return new WrittenJson(`{${given.map(([name, value]) => `"${name}":${jsonOf(value)}`).join()}}`);
}
