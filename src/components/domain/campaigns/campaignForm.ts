import type { z } from 'zod';
import type { campaignFieldsSchema } from '@persiana/contracts/campaigns';
import type { AppForm } from '@/hooks/useSchemaForm';

export type CampaignForm = AppForm<z.input<typeof campaignFieldsSchema>>;
