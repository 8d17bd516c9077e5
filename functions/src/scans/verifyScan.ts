import {getIdempotentId, type Handler} from '../callable';
import {prepareScan} from './prepareScan';
import {verifySignature} from '../tokens/signing';

export const verifyScan: Handler<'verifyScan'> = async (
  context,
  {token, gateId, requestId},
) => {
  const {verdict, batch} = await prepareScan(context, {
    scanId: getIdempotentId(context, requestId),
    gateId,
    credential: verifySignature(token, context.signingSecret),
    isManual: false,
  });
  await batch?.commit();
  return verdict;
};
