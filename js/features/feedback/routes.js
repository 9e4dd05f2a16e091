export const feedbackRoutes = [
  {
    name: 'CaseFeedback',
    path: 'feedback',
    title: 'Case feedback',
    getComponent: () => require('./fellow/CaseFeedbackScreen').CaseFeedbackScreen,
    access: 'sync_own_log',
  },
  {
    name: 'Inbox',
    path: 'inbox',
    title: 'Inbox',
    getComponent: () => require('./inbox/InboxScreen').InboxScreen,
    access: 'answer_feedback',
  },
  {
    name: 'AnswerRequest',
    path: 'inbox/:requestId',
    title: 'Feedback',
    getComponent: () => require('./answer/AnswerRequestScreen').AnswerRequestScreen,
    access: 'answer_feedback',
  },
  // The token identifies the request. The id makes a browser load the page again for a second link in the same tab.
  {
    name: 'AnswerLink',
    path: 'answer/:requestId',
    title: 'Feedback',
    getComponent: () => require('./answer/AnswerLinkScreen').AnswerLinkScreen,
    access: 'public',
  },
  {
    name: 'FeedbackReview',
    path: 'feedback-review',
    title: 'Feedback review',
    getComponent: () => require('./review/FeedbackReviewScreen').FeedbackReviewScreen,
    access: 'review_feedback',
  },
];
