export const attendingRoutes = [
  {
    name: 'Attendings',
    path: 'attendings',
    title: 'Attendings',
    getComponent: () => require('./AttendingsScreen').AttendingsScreen,
    access: 'view_program',
  },
  {
    name: 'SupervisedCases',
    path: 'supervised',
    title: 'Supervised cases',
    getComponent: () => require('./SupervisedCasesScreen').SupervisedCasesScreen,
    access: 'answer_feedback',
  },
  {
    name: 'SupervisedCase',
    path: 'supervised/:caseId',
    title: 'Case',
    getComponent: () => require('./SupervisedCaseScreen').SupervisedCaseScreen,
    access: 'answer_feedback',
  },
  {
    name: 'AnswerCase',
    path: 'supervised/:caseId/feedback',
    title: 'Feedback',
    getComponent: () => require('./AnswerCaseScreen').AnswerCaseScreen,
    access: 'answer_feedback',
  },
];
