import { useEffect, useState } from 'react';

const BOUNCE_MS = 700;

/** False for a moment after `step` changes. A gloved tap often lands twice, and the second must not take the next step. */
export function useSteady(step: string): boolean {
  const [steady, setSteady] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSteady(step), BOUNCE_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return steady === step;
}
