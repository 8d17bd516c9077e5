import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import * as z from 'zod';

import {guestLabelSchema} from '@contract';

const formSchema = z.object({label: guestLabelSchema});

export const useGuestLabelForm = () =>
  useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {label: ''},
    mode: 'onChange',
  });

export type GuestLabelForm = ReturnType<typeof useGuestLabelForm>;
