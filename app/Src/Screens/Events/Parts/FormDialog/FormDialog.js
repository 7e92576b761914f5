import { Formik } from 'formik';
import { ConfirmDialog } from '../../../../Components';

/** Closes only if `onSave` resolves to true, so that a failed save loses nothing typed. */
export default function FormDialog({ title, values, schema, onSave, onClose, children }) {
  const save = async (typed) => (await onSave(typed)) && onClose();
  return (
    <Formik initialValues={values} validationSchema={schema} onSubmit={save}>
      {({ submitForm, isSubmitting }) => (
        <ConfirmDialog
          visible
          showsToasts
          title={title}
          confirmTitle="Save"
          busy={isSubmitting}
          onConfirm={submitForm}
          onCancel={onClose}
        >
          {children}
        </ConfirmDialog>
      )}
    </Formik>
  );
}
