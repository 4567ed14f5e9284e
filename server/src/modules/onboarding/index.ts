import { businessApi } from '@persiana/contracts/business';
import { defineSignedInRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { createBusiness } from './createBusiness';

export const onboardingModule: ServerModule = {
  routes: [defineSignedInRoute(businessApi.createBusiness, createBusiness)],
};
