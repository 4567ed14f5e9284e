/**
 * Every endpoint has a sample in `samples/<area>.ts`, exported under the endpoint's name. A sample
 * receives `{ shop, user }`, creates what it needs at `shop.branchId`, and returns an input with which
 * `user` succeeds. `shop.secondBranchId` exists too, and `user` may work at both.
 *
 * Options:
 * - `clientIds`: names of input properties, besides `commandId`, whose UUID the client makes up.
 * - `listsAllBranches`: the reply may name branches that are not the user's.
 * - `createUser`: for an endpoint that needs a caller in a special state, or that uses the caller up.
 */

/** The input names a branch or a record of one: a user of another branch must be refused. */
export function defineBranchSample(
  buildInput = ({ shop }) => ({ branchId: shop.branchId }),
  options = {},
) {
  return { isBranchScoped: true, buildInput, ...options };
}

/** The input names nothing that belongs to one branch. */
export function defineBusinessSample(buildInput = () => ({}), options = {}) {
  return { isBranchScoped: false, buildInput, ...options };
}
