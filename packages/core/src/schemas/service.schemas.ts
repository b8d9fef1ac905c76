import { type Static, Type } from 'typebox';
import { SIGN_IN_CHANNELS } from '../constants';
import { StringEnum } from './builders';

const ServiceInfoSchema = Type.Object({
  signInChannels: Type.Array(StringEnum(SIGN_IN_CHANNELS)),
  contactEmail: Type.String(),
  credits: Type.Array(Type.String(), { description: 'Attributions of the catalogue sources' }),
});
export type ServiceInfo = Static<typeof ServiceInfoSchema>;

const tags = ['Service'];

export const getServiceInfoSchema = {
  tags,
  summary: "Get this server's sign-in channels, contact address and data credits",
  response: { 200: ServiceInfoSchema },
};

export const checkReadinessSchema = {
  tags,
  summary: 'Answer 200 when ready to serve',
  response: { 200: Type.Object({ status: Type.Literal('ok') }) },
};

export const checkLivenessSchema = {
  ...checkReadinessSchema,
  summary: 'Answer 200 while the process runs',
};
