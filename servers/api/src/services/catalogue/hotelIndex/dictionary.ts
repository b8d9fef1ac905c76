/** Stores each distinct value once and gives it a code. Code 0 stands for no value. */
export class Dictionary<Value> {
  /** By code. */
  readonly values: (Value | null)[] = [null];
  private readonly codes = new Map<string, number>();

  encode(key: string, value: Value): number {
    let code = this.codes.get(key);
    if (code === undefined) {
      code = this.values.push(value) - 1;
      this.codes.set(key, code);
    }
    return code;
  }

  decode(code = 0): Value | null {
    return this.values[code] ?? null;
  }

  findCode(key: string): number | undefined {
    return this.codes.get(key);
  }
}
