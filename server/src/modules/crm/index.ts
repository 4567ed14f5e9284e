import { crmApi } from '@persiana/contracts/crm';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { listAssignees } from './assignees';
import { listTasks } from './listTasks';
import { getOpportunity, getPipeline, listOpportunities } from './readOpportunities';
import {
  createOpportunity,
  deleteOpportunity,
  moveOpportunity,
  updateOpportunity,
} from './saveOpportunity';
import { createTask, deleteTask, setTaskDone, updateTask } from './saveTask';

export { linkQuote, winQuotedOpportunity } from './quoteLinks';
export { reassignCrmRecords } from './reassignCrmRecords';

export const crmModule: ServerModule = {
  routes: [
    defineRoute(crmApi.getPipeline, getPipeline),
    defineRoute(crmApi.listOpportunities, listOpportunities),
    defineRoute(crmApi.getOpportunity, getOpportunity),
    defineCommand(crmApi.createOpportunity, createOpportunity),
    defineCommand(crmApi.updateOpportunity, updateOpportunity),
    defineCommand(crmApi.moveOpportunity, moveOpportunity),
    defineCommand(crmApi.deleteOpportunity, deleteOpportunity),
    defineRoute(crmApi.listTasks, listTasks),
    defineCommand(crmApi.createTask, createTask),
    defineCommand(crmApi.updateTask, updateTask),
    defineCommand(crmApi.setTaskDone, setTaskDone),
    defineCommand(crmApi.deleteTask, deleteTask),
    defineRoute(crmApi.listAssignees, listAssignees),
  ],
};
