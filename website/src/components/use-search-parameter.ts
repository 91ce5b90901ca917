import { useSearchParams, type NavigateOptions } from "react-router";

type UpdateParameter = (
  getValue: (value: string | null) => string | undefined,
  options: NavigateOptions,
) => void;

/** One search parameter of the address. An update to undefined removes it, and every update keeps the others. */
export function useSearchParameter(name: string): [value: string | null, updateValue: UpdateParameter] {
  const [searchParams, setSearchParams] = useSearchParams();

  const updateValue: UpdateParameter = (getValue, options) => {
    // The router renders a navigation in a transition, so `searchParams` can lack the previous update.
    const nextParams = new URLSearchParams(window.location.search);
    const nextValue = getValue(nextParams.get(name));
    if (nextValue === undefined) nextParams.delete(name);
    else nextParams.set(name, nextValue);
    setSearchParams(nextParams, options);
  };

  return [searchParams.get(name), updateValue];
}
