type SingularKey = `${string}_one`;

/** The shape of `English` with any text. Singular forms are optional: vi, ja and ko have none. */
export type Translation<English> = {
  [Key in keyof English as Exclude<Key, SingularKey>]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
} & { [Key in keyof English as Extract<Key, SingularKey>]?: string };
