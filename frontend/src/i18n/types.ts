/**
 * The shape of an English namespace, for Chinese and Vietnamese. Neither language has a singular
 * form, so the `_one` keys are left out.
 */
export type Translation<Messages> = {
  [Key in keyof Messages as Key extends `${string}_one` ? never : Key]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key]>;
};
