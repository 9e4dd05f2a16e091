import {AnswerLinkScreen} from './answer/AnswerLinkScreen';
import {AnswerRequestScreen} from './answer/AnswerRequestScreen';
import {CaseFeedbackScreen} from './fellow/CaseFeedbackScreen';
import {InboxScreen} from './inbox/InboxScreen';
import {FeedbackReviewScreen} from './review/FeedbackReviewScreen';

export const feedbackRoutes = [
  {
    name: 'CaseFeedback',
    path: 'feedback',
    title: 'Case feedback',
    component: CaseFeedbackScreen,
    access: 'sync_own_log',
  },
  {name: 'Inbox', path: 'inbox', title: 'Inbox', component: InboxScreen, access: 'answer_feedback'},
  {
    name: 'AnswerRequest',
    path: 'inbox/:requestId',
    title: 'Feedback',
    component: AnswerRequestScreen,
    access: 'answer_feedback',
  },
  // The token identifies the request. The id makes a browser load the page again for a second link in the same tab.
  {name: 'AnswerLink', path: 'answer/:requestId', title: 'Feedback', component: AnswerLinkScreen, access: 'public'},
  {
    name: 'FeedbackReview',
    path: 'feedback-review',
    title: 'Feedback review',
    component: FeedbackReviewScreen,
    access: 'review_feedback',
  },
];
