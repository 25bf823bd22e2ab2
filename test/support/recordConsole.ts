/** Import this first: the functions' logger binds the console's methods when it loads. */
export const consoleLines = [];

for (const method of ['debug', 'info', 'log', 'warn', 'error']) {
  console[method] = (...values) => consoleLines.push(values.join(' '));
}
