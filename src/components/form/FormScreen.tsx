import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { FormikProvider, useFormik, type FormikValues } from 'formik';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { AnyObjectSchema } from 'yup';

import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Caption } from '../Text';
import { NOT_SAVED_MESSAGE } from '../useWriteAction';

/** Writes and then navigates away. If it rejects, the form stays open with its values. */
type Exit<Values> = (values: Values) => Promise<void>;

interface FormScreenProps<Values> {
  title: string;
  /** Read once, when the form opens. */
  initialValues: Values;
  schema: AnyObjectSchema;
  submitLabel: string;
  onSubmit: Exit<Values>;
  /** A second way to save, in the header. It validates like `onSubmit`. */
  headerAction?: { label: string; onSubmit: Exit<Values> };
  /** A destructive button at the end of the form. It skips validation. */
  deleteAction?: { label: string; onDelete: () => Promise<void> };
  /** Shown under the submit button. */
  footnote?: string;
  /** Marks invalid fields as soon as the form opens. */
  showsInitialErrors?: boolean;
  hasDisclaimer?: boolean;
  children: ReactNode;
}

/** A modal form: inline validation, one save at a time, a visible failure, and a question before losing changes. */
export function FormScreen<Values extends FormikValues>(props: FormScreenProps<Values>): ReactElement {
  const { headerAction, deleteAction } = props;
  const navigation = useNavigation();
  const [initialValues] = useState(props.initialValues);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isExitingRef = useRef(false);
  const submitHandlerRef = useRef(props.onSubmit);

  async function runExit(exit: () => Promise<void>): Promise<void> {
    if (isExitingRef.current) return;
    isExitingRef.current = true;
    setHasSaveFailed(false);
    try {
      await exit();
      Keyboard.dismiss();
    } catch {
      isExitingRef.current = false;
      setHasSaveFailed(true);
    }
  }

  const touchedFields = Object.fromEntries(Object.keys(initialValues).map((name) => [name, true]));
  const formik = useFormik<Values>({
    initialValues,
    initialTouched: props.showsInitialErrors ? (touchedFields as never) : undefined,
    validateOnMount: props.showsInitialErrors,
    validationSchema: props.schema,
    onSubmit: (values) => runExit(() => submitHandlerRef.current(values)),
  });

  function submitWith(handler: Exit<Values>): void {
    submitHandlerRef.current = handler;
    formik.submitForm();
  }

  usePreventRemove(formik.dirty, ({ data }) => {
    if (isExitingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const footer = (
    <>
      {hasSaveFailed && <Notice tone="negative" message={NOT_SAVED_MESSAGE} />}
      {formik.submitCount > 0 && Object.keys(formik.errors).length > 0 && (
        <Caption color="negative" align="center">
          Check the fields marked in red.
        </Caption>
      )}
      <Button label={props.submitLabel} onPress={() => submitWith(props.onSubmit)} />
      {props.footnote ? <Caption align="center">{props.footnote}</Caption> : null}
    </>
  );
  return (
    <FormikProvider value={formik}>
      <Screen
        title={props.title}
        isModal
        footer={footer}
        hasDisclaimer={props.hasDisclaimer}
        headerAction={
          headerAction && (
            <Button
              label={headerAction.label}
              variant="plain"
              onPress={() => submitWith(headerAction.onSubmit)}
            />
          )
        }
      >
        {props.children}
        {deleteAction && (
          <Button
            label={deleteAction.label}
            variant="destructive"
            onPress={() => runExit(deleteAction.onDelete)}
          />
        )}
      </Screen>
      {blockedAction && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </FormikProvider>
  );
}
