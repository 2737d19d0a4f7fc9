import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type NativeOffer = {price: string; period: string};

type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** Present when `status` is `purchased`. */
  proof?: string;
};

/** A proof is StoreKit's signed transaction or Play Billing's purchase token. */
export interface Spec extends TurboModule {
  getOffer(productId: string): Promise<NativeOffer | null>;
  purchase(productId: string, accountId: string): Promise<NativePurchaseResult>;
  restore(): Promise<string[]>;
  finish(proof: string): Promise<void>;
  /** Emits `onPurchase` for each unfinished purchase, then for later updates. Safe to repeat. */
  observePurchases(): Promise<void>;
  readonly onPurchase: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
