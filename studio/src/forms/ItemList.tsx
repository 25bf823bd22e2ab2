import { capitalize } from 'es-toolkit';
import { use, useRef, useState, type ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { Button, IconButton } from '../components/Button';
import { formatCount } from '../components/format';
import { Icon } from '../components/Icon';
import { Badge } from '../components/states';
import type { Binding } from './binding';
import { ErrorText } from './Field';
import {
  FocusPathContext,
  formatPath,
  isWithinPath,
  useProblems,
} from './problems';

interface Props<Item> {
  binding: Binding<Item[]>;
  /** Names the buttons, as in "Add field". */
  noun: string;
  emptyText?: string;
  createItem(): Item;
  /** Makes each item a card that opens. Without it, the inputs are shown in a row. */
  describeItem?(item: Item, index: number): { title: string; summary?: string };
  /** Replaces the plain assignment after an item is added, moved or removed. */
  onChange?(items: Item[]): void;
  children(item: Binding<Item>, index: number): ReactNode;
}

/** A list whose items are added, edited, reordered and removed by mouse or keyboard. */
export function ItemList<Item>({
  binding,
  noun,
  emptyText,
  createItem,
  describeItem,
  onChange,
  children,
}: Props<Item>) {
  const { value: items, path } = binding;
  const focusPath = use(FocusPathContext);
  const problems = useProblems(path);
  const [openIndex, setOpenIndex] = useState(
    isWithinPath(focusPath, path) ? Number(focusPath[path.length]) : -1,
  );
  const listRef = useRef<HTMLOListElement>(null);
  const addButtonRef = useRef<HTMLButtonElement>(null);

  /** Renders at once, so that the caller can move the focus. */
  function commitItems(nextItems: Item[], nextOpenIndex: number) {
    flushSync(() => {
      setOpenIndex(nextOpenIndex);
      if (onChange) {
        onChange(nextItems);
      } else {
        binding.update(() => nextItems);
      }
    });
  }

  function focusInItem(index: number, selector: string) {
    listRef.current?.children[index]
      ?.querySelector<HTMLElement>(selector)
      ?.focus();
  }

  function addItem() {
    commitItems([...items, createItem()], items.length);
    focusInItem(items.length, 'input, select, textarea');
  }

  function moveItem(item: Item, index: number, offset: 1 | -1) {
    const targetIndex = index + offset;
    if (targetIndex >= 0 && targetIndex < items.length) {
      commitItems(
        items.toSpliced(index, 1).toSpliced(targetIndex, 0, item),
        openIndex === index ? targetIndex : -1,
      );
      focusInItem(
        targetIndex,
        `:scope > .item-header > [data-offset="${offset}"]`,
      );
    }
  }

  function removeItem(index: number) {
    commitItems(items.toSpliced(index, 1), -1);
    addButtonRef.current?.focus();
  }

  function renderItem(item: Item, index: number) {
    const itemBinding = binding.select(index) as Binding<Item>;
    const description = describeItem?.(item, index);
    const name = description?.title || `${capitalize(noun)} ${index + 1}`;
    const isOpen = description !== undefined && index === openIndex;
    const problemCount = problems.filter(problem =>
      isWithinPath(problem.path, itemBinding.path),
    ).length;
    return (
      <li
        key={index}
        className={description ? 'item-card' : 'item-row'}
        data-path={formatPath(itemBinding.path)}
      >
        <div className="item-header">
          {description ? (
            <button
              type="button"
              className="item-toggle"
              aria-expanded={isOpen}
              onClick={() => setOpenIndex(isOpen ? -1 : index)}
            >
              <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} />
              <span className="grow">
                <strong>{name}</strong> <small>{description.summary}</small>
              </span>
              {problemCount > 0 && (
                <Badge tone="error" icon="alert-circle">
                  {formatCount(problemCount, 'problem')}
                </Badge>
              )}
            </button>
          ) : (
            <div className="columns grow">{children(itemBinding, index)}</div>
          )}
          <IconButton
            icon="arrow-up"
            label={`Move ${name} up`}
            data-offset={-1}
            aria-disabled={index === 0}
            onClick={() => moveItem(item, index, -1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${name} down`}
            data-offset={1}
            aria-disabled={index === items.length - 1}
            onClick={() => moveItem(item, index, 1)}
          />
          <IconButton
            icon="trash-outline"
            label={`Remove ${name}`}
            onClick={() => removeItem(index)}
          />
        </div>
        {isOpen && (
          <div className="item-body stack">{children(itemBinding, index)}</div>
        )}
      </li>
    );
  }

  const listProblems = problems.filter(
    problem => problem.path.length === path.length,
  );
  return (
    <div className="item-list" data-path={formatPath(path)}>
      {items.length > 0 ? (
        <ol ref={listRef}>{items.map(renderItem)}</ol>
      ) : (
        emptyText && <p className="empty-list">{emptyText}</p>
      )}
      <ErrorText messages={listProblems.map(problem => problem.message)} />
      <Button ref={addButtonRef} icon="add" onClick={addItem}>
        Add {noun}
      </Button>
    </div>
  );
}
