import type { Scenario } from '../scenario';

export function createScenarioUrl(previewUrl: string, scenario: Partial<Scenario>): string {
  const entries = Object.entries(scenario).map(([name, value]) => [name, String(value)]);
  return `${previewUrl}/?${new URLSearchParams(entries)}`;
}
