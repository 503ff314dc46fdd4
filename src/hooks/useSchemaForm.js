import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * A form checked by the same schema as the server's. `submit(task)` gives a press handler that runs `task(input)`
 * once the form is valid, and shows what it throws; `showRefusal` puts a refusal's messages under their fields.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function showRefusal({ message, code, fields = {}, details }) {
    for (const [path, problem] of Object.entries(fields)) if (path) form.setError(path, { message: problem });
    form.setError('root.refusal', { message, type: code, details });
  }

  const submit = (task) =>
    form.handleSubmit(
      async (input) => {
        try {
          await task(input);
        } catch (error) {
          showRefusal(error);
        }
      },
      () => form.setError('root.refusal', { message: 'Check the marked fields' }),
    );

  return Object.assign(form, { submit, showRefusal });
}
