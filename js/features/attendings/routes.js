import {AnswerCaseScreen} from './AnswerCaseScreen';
import {AttendingsScreen} from './AttendingsScreen';
import {SupervisedCaseScreen} from './SupervisedCaseScreen';
import {SupervisedCasesScreen} from './SupervisedCasesScreen';

export const attendingRoutes = [
  {name: 'Attendings', path: 'attendings', title: 'Attendings', component: AttendingsScreen, access: 'view_program'},
  {
    name: 'SupervisedCases',
    path: 'supervised',
    title: 'Supervised cases',
    component: SupervisedCasesScreen,
    access: 'answer_feedback',
  },
  {
    name: 'SupervisedCase',
    path: 'supervised/:caseId',
    title: 'Case',
    component: SupervisedCaseScreen,
    access: 'answer_feedback',
  },
  {
    name: 'AnswerCase',
    path: 'supervised/:caseId/feedback',
    title: 'Feedback',
    component: AnswerCaseScreen,
    access: 'answer_feedback',
  },
];
