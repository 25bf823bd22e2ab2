import { Liquid } from 'liquidjs';

export const templateEngine = new Liquid({
  strictVariables: true,
  strictFilters: true,
  ownPropertyOnly: true,
  // Makes `{% if key %}` false for an empty answer.
  jsTruthy: true,
  // Without it, `include` reads local files.
  templates: {},
  parseLimit: 20_000,
  renderLimit: 1000,
  memoryLimit: 1_000_000,
});
