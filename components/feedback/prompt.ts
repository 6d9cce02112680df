export type Reply<T> = { title: string; value: T; destructive?: boolean };

/** The last reply is the default. Declining gives null. */
export type Prompt<T> = { title: string; message?: string; decline: string; replies: Reply<T>[] };
