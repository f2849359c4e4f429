import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Today: undefined;
  Plans: undefined;
  Directory: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  ResetPassword: { email: string };
  ProfileLoading: undefined;
  RoleSelect: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** Without `draftId`, the screen starts a new draft. */
  Assessment: { draftId?: string } | undefined;
  Generating: { assessmentId: string };
  PlanDetail: { planId: string };
  StepDetail: { planId: string; stepId: string };
  Photo: { stepId: string; attachmentId: string };
  ResourceDetail: { resourceId: string };
  Export: { planId: string; shouldShare?: boolean };
  Help: undefined;
  ChangePassword: undefined;
  Privacy: undefined;
  Credits: undefined;
  DeletionPending: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
