import type { Dependencies } from '../../dependencies';
import type { ImageStorage } from '../images/imageStorage.service';
import { type CommentService, createCommentService } from './comment.service';
import { type ContentListService, createContentListService } from './contentList.service';
import { createModerationService, type ModerationService } from './moderation.service';
import { createOverviewService, type OverviewService } from './overview.service';
import { createPhotoService, type PhotoService } from './photo.service';
import { createPhotoUploadService, type PhotoUploadService } from './photoUpload.service';
import { createReportService, type ReportService } from './report.service';
import { createReviewService, type ReviewService } from './review.service';
import { createSuspensionService, type SuspensionService } from './suspension.service';

export interface CommunityServices {
  overview: OverviewService;
  lists: ContentListService;
  reviews: ReviewService;
  comments: CommentService;
  photos: PhotoService;
  photoUploads: PhotoUploadService;
  reports: ReportService;
  moderation: ModerationService;
  suspensions: SuspensionService;
}

export function createCommunityServices(
  dependencies: Dependencies & { imageStorage: ImageStorage },
): CommunityServices {
  return {
    overview: createOverviewService(dependencies),
    lists: createContentListService(dependencies),
    reviews: createReviewService(dependencies),
    comments: createCommentService(dependencies),
    photos: createPhotoService(dependencies),
    photoUploads: createPhotoUploadService(dependencies),
    reports: createReportService(dependencies),
    moderation: createModerationService(dependencies),
    suspensions: createSuspensionService(dependencies),
  };
}
