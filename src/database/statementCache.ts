export const KEPT_STATEMENTS = 64;

interface Driver<Statement> {
  prepare(source: string): Promise<Statement>;
  finalize(statement: Statement): Promise<void>;
}

export interface StatementCache<Statement> {
  /** Lends the statement for `source` to `run`, which must step it to its end. */
  lend<T>(source: string, run: (statement: Statement) => Promise<T>): Promise<T>;
  clear(): Promise<void>;
}

/** Keeps the statements used last, so that SQLite plans a repeated query once. */
export const createStatementCache = <Statement>({
  prepare,
  finalize,
}: Driver<Statement>): StatementCache<Statement> => {
  // Least recently used first. A statement is not here while it is lent.
  const idle: { source: string; statement: Statement }[] = [];

  const trimTo = async (size: number): Promise<void> => {
    for (const { statement } of idle.splice(0, idle.length - size)) await finalize(statement);
  };

  return {
    async lend(source, run) {
      const index = idle.findIndex((kept) => kept.source === source);
      const [kept] = index < 0 ? [] : idle.splice(index, 1);
      const statement = kept?.statement ?? (await prepare(source));
      const result = await run(statement).catch(async (error: unknown) => {
        // Finalizing a failed statement fails too, and on the web that would hide the cause.
        await finalize(statement).catch(() => undefined);
        throw error;
      });
      idle.push({ source, statement });
      await trimTo(KEPT_STATEMENTS);
      return result;
    },
    clear: () => trimTo(0),
  };
};
