import type { ProfileSummary } from '@hoverbook/core/account/profile-summary';
import type { ProfileUpdate } from '@hoverbook/core/account/user';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { assertModelsExist, findModelTags } from '../catalog/model-tags';
import { removeMemberLikes } from '../community/remove-member-likes';
import { releasePendingUploads, releaseUploads, replaceUploads } from '../media/replace-uploads';
import { UploadService } from '../media/upload.service';
import { deletePilotLocation } from '../nearby/pilot-locations';
import { Clock } from '../platform/clock';
import { publishNotification } from '../realtime/notifications';
import { lockUser } from './lock-user';
import { SignInCodeEntity } from './sign-in-code.entity';
import { UserEntity } from './user.entity';
import { UserService } from './user.service';

const listAvatarUrls = ({ avatarUrl }: { avatarUrl: string | null }) =>
  avatarUrl ? [avatarUrl] : [];

@Injectable()
export class ProfileService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly users: UserService,
    private readonly uploads: UploadService,
  ) {}

  async getSummary(id: string): Promise<ProfileSummary> {
    const { manager } = this.dataSource;
    const user = await this.users.getUser({ id });
    const [counts] = await manager.query<[Omit<ProfileSummary, 'ownedModels'>]>(
      `SELECT count(*) AS "postCount", coalesce(sum(like_count), 0) AS "receivedLikeCount"
       FROM posts WHERE user_id = $1 AND status <> 'deleted'`,
      [id],
    );
    return { ...counts, ownedModels: await findModelTags(manager, user.ownedModelIds) };
  }

  async updateProfile(id: string, update: ProfileUpdate): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const user = await lockUser(manager, id, 'for_no_key_update');
      await assertModelsExist(manager, update.ownedModelIds ?? []);
      await replaceUploads(manager, {
        uploaderId: id,
        previousUrls: listAvatarUrls(user),
        urls: listAvatarUrls({ ...user, ...update }),
        nowMs: this.clock.getTimeMs(),
      });
      if (update.shareLocation === false) await deletePilotLocation(manager, id);
      const needsNickname = user.needsNickname && update.nickname === undefined;
      await manager.update(UserEntity, { id }, { ...update, needsNickname });
    });
    await this.uploads.removeReleasedFiles();
  }

  /** Each table's foreign key to `users` either deletes or anonymises the member's other rows. */
  async deleteAccount(id: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      const user = await lockUser(manager, id, 'pessimistic_write');
      await releaseUploads(manager, listAvatarUrls(user));
      await releasePendingUploads(manager, id);
      await manager.delete(SignInCodeEntity, { email: user.email });
      await manager.query('UPDATE model_views SET device_id = NULL WHERE user_id = $1', [id]);
      await removeMemberLikes(manager, id, this.clock.getDate());
      await manager.delete(UserEntity, { id });
      await publishNotification(manager, { kind: 'accountDeleted', userId: id });
    });
    await this.uploads.removeReleasedFiles();
  }
}
