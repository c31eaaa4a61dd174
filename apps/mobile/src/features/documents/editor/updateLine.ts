import type { DocumentForm } from './documentSchema';
import type { LineValues } from './lineSchema';

/** Writes the values that `deriveLine` changes, and validates those that show an error. */
export function updateLine(
  form: DocumentForm,
  index: number,
  deriveLine: (line: LineValues) => LineValues
): void {
  const previous = { ...form.getValues(`lines.${index}`) };
  const next = deriveLine(previous);
  for (const key of Object.keys(next) as (keyof LineValues)[]) {
    const name = `lines.${index}.${key}` as const;
    if (next[key] !== previous[key]) {
      form.setValue(name, next[key], {
        shouldDirty: true,
        shouldValidate: form.getFieldState(name).invalid,
      });
    }
  }
}
