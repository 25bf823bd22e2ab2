/** Label and value pairs, as a description list. */
export function Rows({ rows }: { rows: { label: string; value: string }[] }) {
  return (
    <dl className="rows">
      {rows.map((row, index) => (
        <div key={index}>
          <dt>{row.label}</dt>
          <dd>{row.value}</dd>
        </div>
      ))}
    </dl>
  );
}
