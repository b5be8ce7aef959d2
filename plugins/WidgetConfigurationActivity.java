package app.othernoon;

import android.annotation.SuppressLint;
import com.reactnativeandroidwidget.RNWidgetConfigurationActivity;

public class WidgetConfigurationActivity extends RNWidgetConfigurationActivity {
  // Bypasses JavaScript, whose back handlers are shared with MainActivity.
  // The superclass has already set RESULT_CANCELED.
  @SuppressLint("MissingSuperCall")
  @Override
  public void onBackPressed() {
    finish();
  }
}
