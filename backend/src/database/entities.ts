export { SessionEntity } from '../account/session.entity';
export { SignInCodeEntity } from '../account/sign-in-code.entity';
export { UserEntity } from '../account/user.entity';
