/** A choice that controls a stand-in. The dev panel and the end-to-end tests can change it. */
export interface DevSetting<Value extends string = string> {
  readonly label: string;
  readonly values: readonly Value[];
  readonly getValue: () => Value;
  readonly setValue: (value: string) => void;
  readonly subscribe: (listener: () => void) => () => void;
}

/** Creates a setting that is stored as `dev.<name>` in localStorage. The first value is the default. */
export function createDevSetting<const Value extends string>(
  name: string,
  label: string,
  values: readonly [Value, ...Value[]]
): DevSetting<Value> {
  const key = `dev.${name}`;
  return {
    label,
    values,
    getValue: () => values.find((value) => value === localStorage.getItem(key)) ?? values[0],
    setValue(value) {
      localStorage.setItem(key, value);
      // The browser sends this event only to other tabs.
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    subscribe(listener) {
      const handleStorage = (event: StorageEvent) => {
        if (event.key === key) listener();
      };
      window.addEventListener('storage', handleStorage);
      return () => window.removeEventListener('storage', handleStorage);
    },
  };
}
