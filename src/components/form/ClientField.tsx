import { useState, type ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '@/domain/ledger/limits';
import { sortByName } from '@/domain/text';
import { ensureClient } from '@/store/commands/records';
import { useAppStore, useCollection } from '@/store/hooks';

import { Button } from '../Button';
import { Caption } from '../Text';
import { InsetInput } from '../TextInput';
import { useWriteAction } from '../useWriteAction';
import { SelectField } from './SelectField';

function NewClientInput({ onAdd }: { onAdd: (clientId: string) => void }): ReactElement {
  const store = useAppStore();
  const runWrite = useWriteAction();
  const [name, setName] = useState('');
  const isTooLong = name.trim().length > MAX_NAME_LENGTH;

  async function addClient(): Promise<void> {
    if (!name.trim() || isTooLong) return;
    const client = await runWrite(() => ensureClient(store, name));
    if (client) onAdd(client.id);
  }

  return (
    <>
      <InsetInput
        aria-label="New client"
        placeholder="New client’s name"
        icon="add"
        autoCapitalize="words"
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={addClient}
        trailing={name.trim() ? <Button label="Add" variant="plain" onPress={addClient} /> : null}
      />
      {isTooLong && (
        <Caption role="alert" color="negative">
          A client’s name can be at most {MAX_NAME_LENGTH} characters.
        </Caption>
      )}
    </>
  );
}

/** Edits the form's `clientId`. */
export function ClientField(): ReactElement {
  const clients = sortByName(useCollection('clients').values());
  return (
    <SelectField<string | null>
      name="clientId"
      label="Client"
      placeholder="None"
      options={[
        { value: null, label: 'None' },
        ...clients.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      renderSheetHeader={(select) => <NewClientInput onAdd={select} />}
    />
  );
}
