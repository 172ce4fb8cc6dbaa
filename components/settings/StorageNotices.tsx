import { useStoreValue } from '../../lib/runtime/hooks';
import { Notice } from '../ui/Notice';
import { describeStorageProblem } from './storageProblemText';

export function StorageNotices() {
  const problems = useStoreValue('feedback', ({ storageProblems }) => storageProblems);
  return problems.map((problem) => (
    <Notice
      key={`${problem.storeName}.${problem.fault}`}
      tone="warning"
      icon="warning"
      {...describeStorageProblem(problem)}
    />
  ));
}
