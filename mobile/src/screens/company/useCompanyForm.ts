import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { CompanySize, type OwnedCompany } from '../../api/generated';
import { useServerErrors } from '../../hooks/useServerErrors';
import type { PickedFile } from '../../services/filePicker';

const companyFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter the company name.'),
  website: z.string().trim(),
  size: z.enum(CompanySize).nullable().pipe(z.enum(CompanySize, 'Choose the company size.')),
  logo: z.custom<PickedFile | null>().optional(),
});

export type CompanyForm = UseFormReturn<z.input<typeof companyFormSchema>, unknown, z.output<typeof companyFormSchema>>;

export function useCompanyForm(company: OwnedCompany | null, saveError: Error | null): CompanyForm {
  return useForm({
    defaultValues: {
      name: company?.name ?? '',
      website: company?.website ?? '',
      size: company?.size ?? null,
      logo: undefined,
    },
    resolver: zodResolver(companyFormSchema),
    errors: useServerErrors(saveError),
  });
}
