import type { ReactNode } from 'react';

interface Props<Item> {
  items: Item[];
  getKey(item: Item): string | number;
  /** Cell renderers by column heading. */
  columns: Record<string, (item: Item) => ReactNode>;
  renderActions?(item: Item): ReactNode;
}

export function Table<Item>({
  items,
  getKey,
  columns,
  renderActions,
}: Props<Item>) {
  return (
    <table>
      <thead>
        <tr>
          {Object.keys(columns).map(heading => (
            <th key={heading} scope="col">
              {heading}
            </th>
          ))}
          {renderActions && (
            <th scope="col">
              <span className="visually-hidden">Actions</span>
            </th>
          )}
        </tr>
      </thead>
      <tbody>
        {items.map(item => (
          <tr key={getKey(item)}>
            {Object.entries(columns).map(([heading, renderCell]) => (
              <td key={heading}>{renderCell(item)}</td>
            ))}
            {renderActions && (
              <td>
                <div className="table-actions">{renderActions(item)}</div>
              </td>
            )}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
