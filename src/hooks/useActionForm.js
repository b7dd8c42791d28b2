import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useAsyncAction} from './useAsyncAction';

/** A form whose `submit` validates with the zod `schema`, then awaits `onSubmit(values)`. */
export function useActionForm({schema, defaultValues, onSubmit}) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const {run, ...actionState} = useAsyncAction(onSubmit);
  return {
    ...form,
    ...actionState,
    submit: form.handleSubmit(values => run(values)),
  };
}
