import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { Button, IconButton } from '../components/Button';
import type { ErrorMessages } from '../components/describeError';
import { Dialog } from '../components/Dialog';
import type { IconName } from '../components/Icon';
import { Page } from '../components/Page';
import { EmptyState } from '../components/states';
import { Table } from '../components/Table';
import { showToast } from '../components/Toast';
import type { Binding } from '../forms/binding';
import { FormDialog } from '../forms/FormDialog';

interface Props<Item> {
  title: string;
  description: string;
  /** As in "Add department". */
  noun: string;
  icon: IconName;
  items: Item[];
  newItem: Item;
  schema: z.ZodType;
  columns: Record<string, (item: Item) => ReactNode>;
  errorMessages?: ErrorMessages;
  getKey(item: Item): string;
  getName(item: Item): string;
  onSave(item: Item, isNew: boolean): Promise<unknown>;
  removal?: { consequence: string; onRemove(item: Item): Promise<unknown> };
  children(item: Binding<Item>, isNew: boolean): ReactNode;
}

/** A table of records, each added and edited in a dialog. */
export function RecordsPage<Item>(props: Props<Item>) {
  const { title, description, noun, items, removal, getName, errorMessages } =
    props;
  const [dialog, setDialog] = useState<{
    item: Item;
    action: 'add' | 'edit' | 'remove';
  } | null>(null);
  const closeDialog = () => setDialog(null);
  const isNew = dialog?.action === 'add';

  async function saveItem(item: Item) {
    await props.onSave(item, isNew);
    showToast(`${getName(item)} is saved`);
  }

  return (
    <Page
      title={title}
      description={description}
      actions={
        <Button
          variant="primary"
          icon="add"
          onClick={() => setDialog({ item: props.newItem, action: 'add' })}
        >
          Add {noun}
        </Button>
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon={props.icon}
          title={`No ${title.toLowerCase()} yet`}
          text={`Choose “Add ${noun}” to add the first.`}
        />
      ) : (
        <Table
          items={items}
          getKey={props.getKey}
          columns={props.columns}
          renderActions={item => (
            <>
              <IconButton
                icon="create-outline"
                label={`Edit ${getName(item)}`}
                onClick={() => setDialog({ item, action: 'edit' })}
              />
              {removal && (
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${getName(item)}`}
                  onClick={() => setDialog({ item, action: 'remove' })}
                />
              )}
            </>
          )}
        />
      )}
      {dialog && dialog.action !== 'remove' && (
        <FormDialog
          title={`${isNew ? 'Add' : 'Edit'} ${noun}`}
          submitLabel="Save"
          initialValue={dialog.item}
          schema={props.schema}
          errorMessages={errorMessages}
          onSubmit={saveItem}
          onClose={closeDialog}
        >
          {binding => props.children(binding, isNew)}
        </FormDialog>
      )}
      {dialog?.action === 'remove' && removal && (
        <Dialog
          title={`Remove ${getName(dialog.item)}?`}
          submitLabel="Remove"
          errorMessages={errorMessages}
          onSubmit={() => removal.onRemove(dialog.item)}
          onClose={closeDialog}
        >
          <p>{removal.consequence}</p>
        </Dialog>
      )}
    </Page>
  );
}
