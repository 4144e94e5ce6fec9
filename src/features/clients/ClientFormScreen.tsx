import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { useShowUndoToast, useWriteAction } from '@/components/useWriteAction';
import { countReferences, planClientRemoval } from '@/domain/ledger/reassignment';
import type { Client } from '@/domain/ledger/records';
import { sortByName } from '@/domain/text';
import { createClientFormSchema } from '@/domain/yearEnd/clientForm';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { saveRecord } from '@/store/commands/records';
import { useAppStore, useCollection } from '@/store/hooks';

const NO_CLIENT_OPTION: Option<null> = {
  value: null,
  label: 'No client',
  description: 'Keep them, untagged',
};

function RemovalButtons({ client, otherClients }: { client: Client; otherClients: Client[] }): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteAction();
  const showUndoToast = useShowUndoToast();
  const [openSheet, setOpenSheet] = useState<'merge' | 'delete' | null>(null);
  const clientOptions = otherClients.map(({ id, name }) => ({ value: id, label: name }));

  async function removeClient(replacementId: string | null): Promise<void> {
    const undo = await runWrite(() =>
      store.commit(({ books }) => planClientRemoval(books, client.id, replacementId)),
    );
    if (!undo) return;
    const replacement = otherClients.find(({ id }) => id === replacementId);
    navigation.popTo('Clients');
    showUndoToast(replacement ? `Merged into ${replacement.name}` : `${client.name} deleted`, undo);
  }

  function startDeletion(): void {
    if (countReferences(store.getState().books, 'clientId', client.id) > 0) setOpenSheet('delete');
    else removeClient(null);
  }

  const sheetProps = { onSelect: removeClient, onClose: () => setOpenSheet(null) };
  return (
    <>
      {otherClients.length > 0 && (
        <Button
          label="Merge with another client"
          icon="git-merge-outline"
          variant="secondary"
          onPress={() => setOpenSheet('merge')}
        />
      )}
      <Button label="Delete client" variant="destructive" onPress={startDeletion} />
      {openSheet === 'merge' && (
        <OptionSheet
          {...sheetProps}
          title="Merge into"
          message={`Everything tagged ${client.name}, in every year, moves to the client you choose.`}
          options={clientOptions}
        />
      )}
      {openSheet === 'delete' && (
        <OptionSheet
          {...sheetProps}
          title="Move its entries to"
          message={`${client.name} is in use. Its entries stay in your books.`}
          options={[NO_CLIENT_OPTION, ...clientOptions]}
        />
      )}
    </>
  );
}

export function ClientFormScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const showUndoToast = useShowUndoToast();
  const clients = useCollection('clients');
  const params = useRouteParams<'ClientForm'>();
  const [storedClient] = useState(clients.get(params?.id ?? ''));
  const [client] = useState<Client>(() => storedClient ?? { id: store.services.createId(), name: '' });
  const otherClients = sortByName(clients.values()).filter(({ id }) => id !== client.id);

  async function saveClient({ id, name }: Client): Promise<void> {
    const undo = await saveRecord(store, 'clients', { id, name: name.trim() });
    navigation.goBack();
    showUndoToast(`${name.trim()} saved`, undo);
  }

  return (
    <FormScreen
      title={storedClient ? 'Edit client' : 'New client'}
      initialValues={client}
      schema={createClientFormSchema(otherClients)}
      submitLabel="Save client"
      onSubmit={saveClient}
    >
      <ListCard>
        <TextField
          name="name"
          label="Name"
          placeholder="Who do you work for?"
          autoCapitalize="words"
          autoFocus={!storedClient}
        />
      </ListCard>
      {storedClient && <RemovalButtons client={storedClient} otherClients={otherClients} />}
    </FormScreen>
  );
}
