export { SessionEntity } from '../account/session.entity';
export { SignInCodeEntity } from '../account/sign-in-code.entity';
export { UserEntity } from '../account/user.entity';
export { QuestionReportEntity } from '../exam/question-report.entity';
export { QuestionEntity } from '../exam/question.entity';
export { StudyRecordEntity } from '../exam/study-record.entity';
export { StudyRevisionEntity } from '../exam/study-revision.entity';
export { PlaceEntity } from '../places/place.entity';
